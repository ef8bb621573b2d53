import {defineMessages} from './define_messages';

export const conversationMessages = defineMessages({
    comments: {id: 'comments.title', defaultMessage: 'Comments'},
    noComments: {id: 'comments.empty.title', defaultMessage: 'No comments yet'},
    newDiscussion: {id: 'discussion.new', defaultMessage: 'New discussion'},
    participants: {id: 'discussion.participants', defaultMessage: 'Participants'},
    participantCount: {id: 'discussion.participant_count', defaultMessage: '{count, plural, one {# participant} other {# participants}}'},
    showAll: {id: 'conversation.show_all', defaultMessage: 'Show all ({count, number})'},
});

export const visibilityMessages = defineMessages({
    public: {id: 'discussion.public', defaultMessage: 'Public'},
    private: {id: 'discussion.private', defaultMessage: 'Private'},
});

export const visibilityDescriptionMessages = defineMessages({
    public: {id: 'discussion.public.description', defaultMessage: 'Everyone who can open the document can read and reply.'},
    private: {id: 'discussion.private.description', defaultMessage: 'Only the participants can see it.'},
});
