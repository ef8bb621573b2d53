import {Fragment} from 'react';
import {Text} from 'react-native';

import {createStylesHook} from '@context/theme';

import type {Highlight} from '@typings/api';

type Props = {
    text: string;
    highlights: Highlight[];
};

const useStyles = createStylesHook((theme) => ({
    highlight: {fontWeight: '600', color: theme.highlightText, backgroundColor: theme.highlightBackground},
}));

/** Render inside a text element, whose size and colour it inherits. */
export function HighlightedText({text, highlights}: Props) {
    const styles = useStyles();
    return (
        <>
            {highlights.map(({start, end}, index) => (
                <Fragment key={start}>
                    {text.slice(highlights[index - 1]?.end, start)}
                    <Text
                        style={styles.highlight}
                        testID='search.highlight'
                    >
                        {text.slice(start, end)}
                    </Text>
                </Fragment>
            ))}
            {text.slice(highlights.at(-1)?.end)}
        </>
    );
}
