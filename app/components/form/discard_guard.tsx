import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useAppNavigation} from '@hooks/use_app_navigation';

import {DiscardSheet} from '../sheet/discard_sheet';

type Props = {
    hasChanges: boolean;

    /** Set after a successful save: the guard then leaves the screen without asking. */
    isSaved: boolean;
    onDiscard?: () => void;
};

/** Asks before a back button, gesture or link leaves a screen that has unsaved changes. */
export function DiscardGuard({hasChanges, isSaved, onDiscard}: Props) {
    const navigation = useAppNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction>();

    usePreventRemove(hasChanges && !isSaved, ({data}) => setBlockedAction(data.action));

    useEffect(() => {
        if (isSaved) {
            navigation.goBack();
        }
    }, [isSaved, navigation]);

    return blockedAction && (
        <DiscardSheet
            onDiscard={() => {
                setBlockedAction(undefined);
                onDiscard?.();
                navigation.dispatch(blockedAction);
            }}
            onCancel={() => setBlockedAction(undefined)}
        />
    );
}
