// The screens that the web build loads after start-up. They form one chunk on purpose: Expo moves any module that two
// chunks share, such as the chart library, into a common chunk that is part of the first load.
export { CalendarLinkScreen } from '../screens/calendar/CalendarLinkScreen';
export { CalendarScreen } from '../screens/calendar/CalendarScreen';
export { EventDetailScreen } from '../screens/calendar/EventDetailScreen';
export { EventFormScreen } from '../screens/calendar/EventFormScreen';
export { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
export { DepartmentsScreen } from '../screens/people/DepartmentsScreen';
export { ImportUsersScreen } from '../screens/people/ImportUsersScreen';
export { InviteUserScreen } from '../screens/people/InviteUserScreen';
export { UserDetailScreen } from '../screens/people/UserDetailScreen';
export { UsersScreen } from '../screens/people/UsersScreen';
export { AwayCoverScreen } from '../screens/profile/AwayCoverScreen';
export { ChangePasswordScreen } from '../screens/profile/ChangePasswordScreen';
export { ProfileScreen } from '../screens/profile/ProfileScreen';
export { SupportScreen } from '../screens/profile/SupportScreen';
export { DepartmentWorkloadScreen } from '../screens/stats/DepartmentWorkloadScreen';
export { PersonStatsScreen } from '../screens/stats/PersonStatsScreen';
export { StatsScreen } from '../screens/stats/StatsScreen';
export { StatsTasksScreen } from '../screens/stats/StatsTasksScreen';
export { TaskFormScreen } from '../screens/tasks/TaskFormScreen';
