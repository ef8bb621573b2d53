import {getDocumentAsync} from 'expo-document-picker';

import type {FilePicker} from '@typings/platform/file_picker';

export const pickFile: FilePicker = async () => {
    const {assets} = await getDocumentAsync({copyToCacheDirectory: true, base64: false});
    return assets?.[0];
};
