import { signIn } from '@countersign/mobile/src/api/session';
import { Avatar } from '@countersign/mobile/src/components/Avatar';
import { ListRow } from '@countersign/mobile/src/components/ListRow';
import { SectionCard } from '@countersign/mobile/src/components/SectionCard';
import { ROLE_LABELS } from '@countersign/mobile/src/constants/labels';
import { showToast } from '@countersign/mobile/src/utils/feedback';
import { useState } from 'react';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/logins';

export function DemoLogins() {
    const [isSigningIn, setIsSigningIn] = useState(false);

    async function signInAs(email) {
        setIsSigningIn(true);
        try {
            await signIn({ email, password: DEMO_PASSWORD });
        } catch (error) {
            showToast(error.message);
        }
        setIsSigningIn(false);
    }

    return (
        <SectionCard icon="users" title="Demo logins">
            {DEMO_LOGINS.map(({ fullName, role, email }) => (
                <ListRow
                    key={email}
                    title={fullName}
                    description={ROLE_LABELS[role]}
                    left={<Avatar name={fullName} size={36} />}
                    aria-label={`Continue as ${fullName}, ${ROLE_LABELS[role]}`}
                    disabled={isSigningIn}
                    onPress={() => signInAs(email)}
                />
            ))}
        </SectionCard>
    );
}
