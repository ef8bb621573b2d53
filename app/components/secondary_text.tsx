import {AppText} from './app_text';

import type {ComponentProps} from 'react';

type Props = Omit<ComponentProps<typeof AppText>, 'size' | 'color'>;

/** A subtitle, a description or a hint. */
export function SecondaryText(props: Props) {
    return (
        <AppText
            {...props}
            size='small'
            color='secondaryText'
        />
    );
}

/** A time, a size or another short detail. */
export function Caption(props: Props) {
    return (
        <AppText
            {...props}
            size='caption'
            color='secondaryText'
        />
    );
}
