import type {RootState} from '@store/create_store';

export const selectSelectedDocuments = (state: RootState) => state.selection;

export function selectIsDocumentSelected(state: RootState, documentId: string) {
    return state.selection.some(({id}) => id === documentId);
}
