import {defineMessages} from './define_messages';

export const criterionMessages = defineMessages({
    types: {id: 'search.criterion.types', defaultMessage: 'Type'},
    statuses: {id: 'search.criterion.statuses', defaultMessage: 'Status'},
    dates: {id: 'search.criterion.dates', defaultMessage: 'Date created'},
    departmentIds: {id: 'search.criterion.departments', defaultMessage: 'Department'},
    contractNumber: {id: 'search.criterion.contract_number', defaultMessage: 'Contract number'},
    overdueOnly: {id: 'search.criterion.overdue_only', defaultMessage: 'Overdue only'},
});

export const filterMessages = defineMessages({
    create: {id: 'filters.create', defaultMessage: 'New filter'},
    edit: {id: 'filters.edit', defaultMessage: 'Edit filter'},
    emptyDescription: {id: 'filters.empty.description', defaultMessage: 'Save a search that you use often, and see at a glance how many documents match it.'},
});

export const searchMessages = defineMessages({
    offlineTitle: {id: 'search.offline.title', defaultMessage: 'Search needs a connection'},
});
