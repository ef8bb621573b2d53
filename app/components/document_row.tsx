import {memo, type ReactNode} from 'react';
import {useIntl} from 'react-intl';

import {useSelectableRow} from '@hooks/use_selectable_row';
import {formatDateTime} from '@utils/format';

import {DueTime} from './due_time';
import {IconTile} from './icon_tile';
import {ListRow} from './list_row';
import {Caption} from './secondary_text';
import {StatusTag} from './status_tag';

import type {Document} from '@typings/api';

type Props = {
    document: Document;

    /** Enables selection by a long press. The screen must then render `SelectionBar`. */
    isSelectable?: boolean;
    showsDueTime?: boolean;

    /** Replaces the plain title. */
    title?: ReactNode;
    truncatesTitle?: boolean;

    /** Replaces the plain ID. */
    displayId?: ReactNode;
    button?: ReactNode;

    /** Replaces opening Document detail. */
    onOpen?: () => void;

    /** Shown under the subtitle, such as a search snippet. */
    children?: ReactNode;
};

export const DocumentRow = memo(function DocumentRow(props: Props) {
    const {document, isSelectable = false, showsDueTime, truncatesTitle, button, onOpen, children} = props;
    const {title = document.title, displayId = document.displayId} = props;
    const intl = useIntl();
    const rowProps = useSelectableRow(document, isSelectable, onOpen);

    const subtitle = (
        <>
            {`${document.typeName} · `}
            {displayId}
        </>
    );
    return (
        <ListRow
            title={title}
            truncatesTitle={truncatesTitle}
            subtitle={subtitle}
            leading={<IconTile icon='file-text-outline'/>}
            body={children}
            button={button}
            {...rowProps}
            testID='document.row'
        >
            <StatusTag document={document}/>
            <Caption>{formatDateTime(intl, document.updatedAt)}</Caption>
            {showsDueTime && document.dueAt && <DueTime dueAt={document.dueAt}/>}
        </ListRow>
    );
});
