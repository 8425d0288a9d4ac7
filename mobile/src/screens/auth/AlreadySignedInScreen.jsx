import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useCurrentUser } from '../../hooks/useSession';

/** The target of an invitation or reset link that is opened during a session. */
export function AlreadySignedInScreen({ navigation }) {
    const user = useCurrentUser();
    return (
        <ScrollScreen header={<Header title="Set a password" />}>
            <EmptyState
                icon="user-check"
                title={`You are signed in as ${user.fullName}`}
                hint="To use this link, sign out in Profile and open it again."
                action={{ label: 'Go to Profile', onPress: () => navigation.popTo('Home', { screen: 'Profile' }) }}
            />
        </ScrollScreen>
    );
}
