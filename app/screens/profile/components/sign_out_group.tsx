import {SignOutControl} from '@components/sign_out_control';

import {SettingsGroup} from './settings_group';
import {SettingsRow} from './settings_row';

export function SignOutGroup() {
    return (
        <SettingsGroup>
            <SignOutControl renderButton={(buttonProps) => (
                <SettingsRow
                    {...buttonProps}
                    icon='exit-to-app'
                    isDestructive={true}
                    testID='profile.sign_out.button'
                />
            )}
            />
        </SettingsGroup>
    );
}
