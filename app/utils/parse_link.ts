import {getStateFromPath} from '@react-navigation/native';
import {shallowEqual} from 'react-redux';

import {APP_LINK_PREFIX} from '@contract/app-links';

import type {RootStackParamList} from '@typings/navigation';

type Route = {name: string; params?: object};

// Any app or web page can open a link, and ids become parts of request and file paths.
const ID_PATTERN = '([0-9a-f-]{36})';

const PATHS_BY_ROUTE_NAME = {
    DocumentDetail: `documents/:documentId${ID_PATTERN}`,
    Comments: `documents/:documentId${ID_PATTERN}/comments`,
    Discussion: `documents/:documentId${ID_PATTERN}/discussions/:discussionId${ID_PATTERN}`,
    Notifications: 'notifications',
    Outbox: 'outbox',
};

/** Returns the route that a `paraph://` URL opens, or undefined for any other URL. */
export function parseLink(url: string): {route: Route; notificationId?: string} | undefined {
    if (!url.startsWith(APP_LINK_PREFIX)) {
        return undefined;
    }
    const [path = '', query = ''] = url.slice(APP_LINK_PREFIX.length).split('?');
    const route = getStateFromPath<RootStackParamList>(path, {screens: PATHS_BY_ROUTE_NAME})?.routes[0];
    const notificationId = query.match(`^notificationId=${ID_PATTERN}$`)?.[1];
    return route && {route: {name: route.name, params: route.params}, notificationId};
}

export function isLinkToRoute(url: string, route: Route | undefined) {
    const link = parseLink(url);
    return link !== undefined && link.route.name === route?.name && shallowEqual(link.route.params, route.params);
}
