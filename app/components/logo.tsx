import Svg, {Path, Rect} from 'react-native-svg';

import {useTheme} from '@context/theme';

/** The app's mark: the letter P as one pen stroke. assets/images/icon.svg has the same path. */
export function Logo() {
    const theme = useTheme();
    return (
        <Svg
            width={64}
            height={64}
            viewBox='0 0 100 100'
        >
            <Rect
                width={100}
                height={100}
                rx={22}
                fill={theme.primary}
            />
            <Path
                d='M36 78 47 26c16-8 30 0 25 13S48 57 27 55c12 6 20 19 28 15s5-7 9-3 8 2 13-2'
                fill='none'
                stroke={theme.lightLabel}
                strokeWidth={6}
                strokeLinecap='round'
                strokeLinejoin='round'
            />
        </Svg>
    );
}
