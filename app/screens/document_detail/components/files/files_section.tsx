import {StyleSheet, View} from 'react-native';

import {GUTTER} from '@constants/theme';
import {hasPageImages} from '@utils/files';

import {DocumentFileRow} from './document_file_row';
import {ThumbnailStrip} from './thumbnail_strip';

import type {DocumentDetail} from '@typings/api';

type Props = {
    document: DocumentDetail;
};

const styles = StyleSheet.create({
    section: {gap: 12, paddingBottom: 20},
    rows: {gap: 8, paddingHorizontal: GUTTER},
});

/** The page thumbnails of the main file, then a row for the main file and for each attachment. */
export function FilesSection({document}: Props) {
    const mainFile = document.files.find(({kind}) => kind === 'main');
    const attachments = document.files.filter(({kind}) => kind === 'attachment');

    return mainFile && (
        <View
            style={styles.section}
            testID='document_detail.files'
        >
            {hasPageImages(mainFile) && (
                <ThumbnailStrip
                    key={mainFile.id}
                    documentId={document.id}
                    file={mainFile}
                />
            )}
            <View style={styles.rows}>
                {[mainFile, ...attachments].map((file) => (
                    <DocumentFileRow
                        key={file.id}
                        documentId={document.id}
                        file={file}
                    />
                ))}
            </View>
        </View>
    );
}
