import {useState, type PropsWithChildren} from 'react';
import {RawIntlProvider} from 'react-intl';

import {useAppSelector} from '@hooks/store';
import {getIntl} from '@i18n/get_intl';
import {selectLanguage} from '@selectors/session';

import {useServices} from './services';

export function LocaleProvider({children}: PropsWithChildren) {
    const [deviceLanguage] = useState(useServices().getDeviceLanguage);
    const language = useAppSelector((state) => selectLanguage(state, deviceLanguage));
    return <RawIntlProvider value={getIntl(language)}>{children}</RawIntlProvider>;
}
