import type {SearchCriteria} from './api';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';

export type TabParamList = {
    Inbox: undefined;
    Documents: undefined;
    Search: undefined;
    Profile: undefined;
};

export type RootStackParamList = {
    SignIn: undefined;
    SignInCode: {host: string; email: string};
    SignInSso: {account: {host: string; email: string}; url: string; codeVerifier: string};
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    DocumentDetail: {documentId: string};
    EditDocument: {documentId: string};
    SupplementTask: {documentId: string; outboxItemId?: string};
    Scan: {outboxItemId: string} | undefined;
    Notifications: undefined;
    Viewer: {documentId: string; fileId: string; pageNumber?: number};
    ApprovalSheet: {documentId: string; displayId: string; version: number};
    Comments: {documentId: string; shouldFocusComposer?: boolean};
    Discussion: {documentId: string; discussionId: string};
    NewDiscussion: {documentId: string};
    Rules: undefined;
    Outbox: undefined;
    RecentDocuments: undefined;
    Filters: undefined;
    FilterResults: {filterId: string};
    EditFilter: {id?: string; name?: string; criteria: SearchCriteria};
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<RootStackParamList, Name>;
