export const linking = {
    prefixes: ['countersign://'],
    config: {
        // Puts Home below a linked screen, so that Back has a destination.
        initialRouteName: 'Home',
        screens: {
            Home: {
                screens: {
                    Tasks: 'tasks',
                    Calendar: 'calendar',
                    Approvals: 'approvals',
                    Stats: 'stats',
                    Profile: 'profile',
                },
            },
            TaskDetail: 'tasks/:taskId',
            TaskForm: 'task-form',
            Notifications: 'notifications',
            EventDetail: 'events/:eventId',
            EventForm: 'event-form',
            CalendarLink: 'calendar-link',
            PersonStats: 'stats/people/:userId',
            DepartmentWorkload: 'stats/departments/:departmentId',
            StatsTasks: 'stats/tasks',
            AwayCover: 'away-cover',
            ChangePassword: 'change-password',
            Support: 'support',
            Users: 'users',
            UserDetail: 'users/:userId',
            InviteUser: 'invite-user',
            ImportUsers: 'import-users',
            Departments: 'departments',
            SignIn: 'sign-in',
            Activate: 'activate',
            ForgotPassword: 'forgot-password',
            AccountBlocked: 'account',
        },
    },
};
