import {NotificationBell} from './notifications/notification_bell';
import {OutboxButton} from './outbox/outbox_button';
import {Screen, type ScreenProps} from './screen';

/** The frame of a tab. The header buttons that all tabs share follow the tab's own `actions`. */
export function TabScreen({actions, ...screenProps}: ScreenProps) {
    return (
        <Screen
            {...screenProps}
            actions={(
                <>
                    {actions}
                    <OutboxButton/>
                    <NotificationBell/>
                </>
            )}
        />
    );
}
