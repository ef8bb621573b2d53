import {useState, type ComponentProps} from 'react';

import {DiscardSheet} from './discard_sheet';
import {Sheet} from './sheet';

type Props = Omit<ComponentProps<typeof Sheet>, 'isLocked'> & {
    hasChanges: boolean;
};

/** A sheet that asks before it closes with unsent input. */
export function FormSheet({hasChanges, onClose, ...sheetProps}: Props) {
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <>
            <Sheet
                {...sheetProps}
                isLocked={hasChanges}
                onClose={hasChanges ? () => setIsConfirming(true) : onClose}
            />
            {isConfirming && (
                <DiscardSheet
                    onDiscard={onClose}
                    onCancel={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
