import {fileSizesByUri} from './expo_file_system';

export const getDocumentAsync = jest.fn(async () => {
    const uri = 'file:///cache/DocumentPicker/1.pdf';
    fileSizesByUri.set(uri, 5000);
    return {canceled: false, assets: [{uri, name: 'Рахунок №5.pdf', mimeType: 'application/pdf'}]};
});
