import createIconSet from '@expo/vector-icons/createIconSet';
import fontConfig from '@mattermost/compass-icons/config.json';
import fontAsset from '@mattermost/compass-icons/font/compass-icons.ttf';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '@context/theme';

import type {ThemeColor} from '@constants/theme';
import type {IconGlyphTypes} from '@mattermost/compass-icons/IconGlyphs';

/** Outline paths on a 24-point grid for the glyphs that the icon font lacks. */
const DRAWN_ICONS = {
    inbox: 'M4 5a1 1 0 0 1 1-1h14a1 1 0 0 1 1 1v14a1 1 0 0 1-1 1H5a1 1 0 0 1-1-1zM4 13h5a3 3 0 0 0 6 0h5',
    torch: 'M7 3h10v4l-2 4v10H9V11L7 7zM7 7h10M12 14v2',
    crop: 'M7 2v15h15M2 7h15v15',
    rotate: 'M20 4v5h-5M19.5 9A8 8 0 1 0 19.7 14',
};

export type IconName = IconGlyphTypes | keyof typeof DRAWN_ICONS;

type Props = {
    name: IconName;
    size?: number;
    color?: ThemeColor;
};

const codePointsByName = Object.fromEntries(fontConfig.glyphs.map(({css, code}) => [css, code]));
const FontIcon = createIconSet(codePointsByName, 'compass-icons', fontAsset);

function isDrawnIcon(name: IconName): name is keyof typeof DRAWN_ICONS {
    return name in DRAWN_ICONS;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({name, size = 24, color = 'secondaryText'}: Props) {
    const theme = useTheme();

    return (
        <View
            aria-hidden={true}
            style={{width: size, height: size}}
        >
            {isDrawnIcon(name) ? (
                <Svg
                    width={size}
                    height={size}
                    viewBox='0 0 24 24'
                >
                    <Path
                        d={DRAWN_ICONS[name]}
                        fill='none'
                        stroke={theme[color]}
                        strokeWidth={2}
                        strokeLinecap='round'
                        strokeLinejoin='round'
                    />
                </Svg>
            ) : (
                <FontIcon
                    name={name}
                    size={size}
                    color={theme[color]}
                    style={{lineHeight: size}}
                />
            )}
        </View>
    );
}
