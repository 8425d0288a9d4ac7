import { UserDetailPane } from '../../components/people/UserDetailPane';

export function UserDetailScreen({ route }) {
    const { userId } = route.params;
    return <UserDetailPane key={userId} userId={userId} />;
}
