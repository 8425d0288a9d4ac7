import { getStateFromPath } from '@react-navigation/native';
import { useSessionStore } from '../api/sessionStore';

const ACTIVATION_PATH_PATTERN = /^\/?activate\b/;

/** The Activate route does not exist during a session, so its link would be ignored without an explanation. */
function resolvePath(path) {
    const isSignedIn = useSessionStore.getState().status === 'signedIn';
    return isSignedIn && ACTIVATION_PATH_PATTERN.test(path) ? '/already-signed-in' : path;
}

export const linking = {
    prefixes: ['countersign://'],
    getStateFromPath: (path, config) => getStateFromPath(resolvePath(path), config),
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
            AlreadySignedIn: 'already-signed-in',
            AccountBlocked: 'account',
        },
    },
};
