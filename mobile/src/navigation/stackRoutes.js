import { isAdmin } from '@countersign/domain/roles.js';
import { AccountBlockedScreen } from '../screens/auth/AccountBlockedScreen';
import { ActivateScreen } from '../screens/auth/ActivateScreen';
import { AlreadySignedInScreen } from '../screens/auth/AlreadySignedInScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { TaskDetailScreen } from '../screens/tasks/TaskDetailScreen';
import { createLazyScreen } from './createLazyScreen';
import { HomeTabs } from './HomeTabs';

const SIGNED_OUT_ROUTES = [
    { name: 'SignIn', title: 'Sign in', component: SignInScreen },
    { name: 'Activate', title: 'Set your password', component: ActivateScreen },
    { name: 'ForgotPassword', title: 'Forgot password', component: ForgotPasswordScreen },
];

const BLOCKED_ROUTES = [{ name: 'AccountBlocked', title: 'Your account', component: AccountBlockedScreen }];

const SIGNED_IN_ROUTES = [
    { name: 'Home', component: HomeTabs },
    { name: 'AlreadySignedIn', title: 'Set a password', component: AlreadySignedInScreen },
    { name: 'TaskDetail', title: 'Task', component: TaskDetailScreen },
    { name: 'TaskForm', title: 'Task', component: createLazyScreen('TaskFormScreen') },
    { name: 'Notifications', title: 'Notifications', component: createLazyScreen('NotificationsScreen') },
    { name: 'EventDetail', title: 'Event', component: createLazyScreen('EventDetailScreen') },
    { name: 'EventForm', title: 'Event', component: createLazyScreen('EventFormScreen') },
    { name: 'CalendarLink', title: 'Calendar link', component: createLazyScreen('CalendarLinkScreen') },
    { name: 'PersonStats', title: 'Performance', component: createLazyScreen('PersonStatsScreen') },
    { name: 'DepartmentWorkload', title: 'Workload', component: createLazyScreen('DepartmentWorkloadScreen') },
    { name: 'StatsTasks', title: 'Stats', component: createLazyScreen('StatsTasksScreen') },
    { name: 'AwayCover', title: 'Away cover', component: createLazyScreen('AwayCoverScreen') },
    { name: 'ChangePassword', title: 'Change password', component: createLazyScreen('ChangePasswordScreen') },
    { name: 'Support', title: 'Support', component: createLazyScreen('SupportScreen') },
];

const ADMIN_ROUTES = [
    ...SIGNED_IN_ROUTES,
    { name: 'Users', title: 'Users', component: createLazyScreen('UsersScreen') },
    { name: 'UserDetail', title: 'User', component: createLazyScreen('UserDetailScreen') },
    { name: 'InviteUser', title: 'Invite a user', component: createLazyScreen('InviteUserScreen') },
    { name: 'ImportUsers', title: 'Import users', component: createLazyScreen('ImportUsersScreen') },
    { name: 'Departments', title: 'Departments', component: createLazyScreen('DepartmentsScreen') },
];

/** Returns the routes available in `sessionStatus`. The first is the initial route; `title` names the browser tab. */
export function getStackRoutes(sessionStatus, user) {
    if (sessionStatus === 'signedIn') {
        return isAdmin(user) ? ADMIN_ROUTES : SIGNED_IN_ROUTES;
    }
    return sessionStatus === 'signedOut' ? SIGNED_OUT_ROUTES : BLOCKED_ROUTES;
}
