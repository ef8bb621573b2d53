import {defineMessages} from './define_messages';

export const tabMessages = defineMessages({
    Inbox: {id: 'tab.inbox', defaultMessage: 'Inbox'},
    Documents: {id: 'tab.documents', defaultMessage: 'Documents'},
    Search: {id: 'tab.search', defaultMessage: 'Search'},
    Profile: {id: 'tab.profile', defaultMessage: 'Profile'},
});
