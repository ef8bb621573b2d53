import type {MessageDescriptor} from 'react-intl';

/**
 * Marks messages for `npm run i18n-extract`, which finds them by this function's name.
 * react-intl's function of that name also requires a hand-written type for the arguments of each message.
 */
export function defineMessages<Name extends string>(messages: Record<Name, MessageDescriptor>) {
    return messages;
}
