import {useIntl} from 'react-intl';
import {View, type AccessibilityActionEvent} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {MIN_TOUCH_SIZE} from '@constants/theme';
import {createStylesHook} from '@context/theme';
import {defineMessages} from '@i18n/define_messages';

import type {Point} from '@typings/geometry';

type Props = {

    /** Clockwise from the top left. */
    cornerIndex: number;
    position: {left: number; top: number};

    /** Both receive the translation since the drag began, in points. */
    onMove: (translation: Point) => void;
    onRelease: (translation: Point) => void;
};

const messages = defineMessages({
    corner: {id: 'scan.corner', defaultMessage: '{cornerIndex, select, 0 {Top left} 1 {Top right} 2 {Bottom right} other {Bottom left}} corner'},
    left: {id: 'scan.corner.move_left', defaultMessage: 'Move left'},
    right: {id: 'scan.corner.move_right', defaultMessage: 'Move right'},
    up: {id: 'scan.corner.move_up', defaultMessage: 'Move up'},
    down: {id: 'scan.corner.move_down', defaultMessage: 'Move down'},
});

/** The alternative to dragging for screen readers and switch control. */
const MOVE_ACTIONS = [
    {name: 'left', translation: {x: -8, y: 0}},
    {name: 'right', translation: {x: 8, y: 0}},
    {name: 'up', translation: {x: 0, y: -8}},
    {name: 'down', translation: {x: 0, y: 8}},
] as const;

const useStyles = createStylesHook((theme) => ({
    target: {
        position: 'absolute',
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    dot: {
        width: 22,
        height: 22,
        borderRadius: 11,
        borderWidth: 3,
        borderColor: theme.lightLabel,
        backgroundColor: theme.primary,
    },
}));

export function CornerHandle({cornerIndex, position, onMove, onRelease}: Props) {
    const intl = useIntl();
    const styles = useStyles();

    // Activating without a minimum distance wins over the stack's swipe-back gesture at the screen's edge.
    const pan = Gesture.Pan().runOnJS(true).minDistance(0);
    pan.onUpdate((event) => onMove({x: event.translationX, y: event.translationY}));
    pan.onEnd((event) => onRelease({x: event.translationX, y: event.translationY}));

    function runAction({nativeEvent}: AccessibilityActionEvent) {
        const action = MOVE_ACTIONS.find(({name}) => name === nativeEvent.actionName);
        if (action) {
            onRelease(action.translation);
        }
    }

    return (
        <GestureDetector gesture={pan}>
            <View
                accessible={true}
                role='button'
                aria-label={intl.formatMessage(messages.corner, {cornerIndex})}
                accessibilityActions={MOVE_ACTIONS.map(({name}) => ({name, label: intl.formatMessage(messages[name])}))}
                onAccessibilityAction={runAction}
                style={[styles.target, position]}
                testID='scan.review.corner'
            >
                <View style={styles.dot}/>
            </View>
        </GestureDetector>
    );
}
