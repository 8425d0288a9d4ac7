import { canManage, isAdmin } from '@countersign/domain/roles.js';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { AwayCoverRow } from '../../components/profile/AwayCoverRow';
import { IdentityCard } from '../../components/profile/IdentityCard';
import { NotificationSettingsCard } from '../../components/profile/NotificationSettingsCard';
import { SignOutButton } from '../../components/profile/SignOutButton';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionCard } from '../../components/SectionCard';
import { spacing } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { useCurrentUser } from '../../hooks/useSession';

export function ProfileScreen({ navigation }) {
    const user = useCurrentUser();
    const isWide = useIsWide();
    const columnStyle = [styles.stack, isWide && styles.column];

    return (
        <ScrollScreen wide overlap header={<Header variant="tab" eyebrow={user.organization.name} title="Profile" />}>
            <View style={[styles.stack, isWide && styles.columns]}>
                <View style={columnStyle}>
                    <IdentityCard user={user} />
                    <NotificationSettingsCard />
                    {isAdmin(user) && (
                        <SectionCard title="Administration">
                            <ListRow
                                icon="users"
                                title="Users"
                                description="Invite people and set their roles"
                                onPress={() => navigation.navigate('Users')}
                            />
                            <ListRow
                                icon="layers"
                                title="Departments"
                                description="Names and heads"
                                onPress={() => navigation.navigate('Departments')}
                            />
                        </SectionCard>
                    )}
                </View>
                <View style={columnStyle}>
                    <SectionCard title="Your work">
                        {canManage(user) && <AwayCoverRow onPress={() => navigation.navigate('AwayCover')} />}
                        <ListRow
                            icon="link"
                            title="Calendar link"
                            description="Deadlines in your own calendar"
                            onPress={() => navigation.navigate('CalendarLink')}
                        />
                    </SectionCard>
                    <SectionCard title="Account and help">
                        <ListRow
                            icon="lock"
                            title="Change password"
                            description="Signs out your other devices"
                            onPress={() => navigation.navigate('ChangePassword')}
                        />
                        <ListRow
                            icon="life-buoy"
                            title="Support"
                            description="Get technical help"
                            onPress={() => navigation.navigate('Support')}
                        />
                    </SectionCard>
                    <SignOutButton />
                </View>
            </View>
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    stack: { gap: spacing.md },
    columns: { flexDirection: 'row' },
    column: { flex: 1 },
});
