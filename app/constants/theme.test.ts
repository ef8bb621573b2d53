import {THEMES} from './theme';

const MIN_CONTRAST_RATIO = 4.5;

/** A text color, then the layers under it, from the bottom up. A selected row adds the `panel` layer. */
const TEXT_PLACEMENTS = [
    ['secondaryText', ['groupedBackground', 'chip']],
    ['link', ['tabBarBackground']],
    ['link', ['background', 'errorTint']],
    ['linkOnTint', ['background', 'panel', 'primaryTint']],
    ['error', ['background', 'panel', 'errorTint']],
    ['text', ['background', 'panel', 'successTint']],
    ['text', ['background', 'panel', 'warningTint']],
    ['highlightText', ['highlightBackground']],
    ['lightLabel', ['primary']],
    ['lightLabel', ['errorFill']],
    ['darkLabel', ['success']],
];

function blendColor(baseChannels, hexColor) {
    const [red, green, blue, alpha = 1] = hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
    return [red, green, blue].map((channel, index) => channel * alpha + baseChannels[index] * (1 - alpha));
}

/** Returns the WCAG relative luminance of stacked colors. */
function getLuminance(hexColors) {
    const [red, green, blue] = hexColors.reduce(blendColor, [0, 0, 0]).map((channel) => (
        channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
    ));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, layerColors) {
    const luminances = [getLuminance(layerColors), getLuminance([...layerColors, textColor])];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEMES))('the %s theme', (_, theme) => {
    it.each(TEXT_PLACEMENTS)('should keep %s readable on %j', (textName, layerNames) => {
        const contrastRatio = getContrastRatio(theme[textName], layerNames.map((name) => theme[name]));

        expect(contrastRatio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });
});
