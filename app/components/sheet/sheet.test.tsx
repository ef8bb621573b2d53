import {createStackNavigator} from '@react-navigation/stack';
import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {useEffect} from 'react';
import {Button, Keyboard, StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';

import {useSnackBar} from '@context/snack_bar';
import {renderWithProviders} from '@test/render';

import {BottomBar} from '../bottom_bar';

import {Sheet} from './sheet';

const Stack = createStackNavigator();
const onClose = jest.fn();

function SheetScreen({navigation}) {
    return (
        <Sheet
            title='Approve'
            onClose={onClose}
            testID='sheet'
        >
            <Button
                title='Open a link'
                onPress={() => navigation.push('Linked')}
            />
        </Sheet>
    );
}

function LinkedScreen({navigation}) {
    return (
        <Button
            title='Back'
            onPress={() => navigation.goBack()}
        />
    );
}

function renderSheet() {
    return renderWithProviders(() => (
        <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
            <Stack.Screen
                name='Sheet'
                component={SheetScreen}
            />
            <Stack.Screen
                name='Linked'
                component={LinkedScreen}
            />
        </Stack.Navigator>
    ));
}

async function openLinkedScreen() {
    await fireEventAsync.press(await screen.findByRole('button', {name: /Open a link/i}));
}

describe('Sheet', () => {
    it('should dismiss the keyboard when it opens', async () => {
        const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

        await renderWithProviders(SheetScreen);

        expect(dismissKeyboard).toHaveBeenCalled();
    });

    it('should disappear when another screen opens', async () => {
        await renderSheet();

        await openLinkedScreen();

        await waitFor(() => expect(screen.queryByTestId('sheet')).toBeNull());
        expect(onClose).not.toHaveBeenCalled();
    });

    it('should return with its screen', async () => {
        await renderSheet();
        await openLinkedScreen();

        await fireEventAsync.press(await screen.findByRole('button', {name: /Back/i}));

        expect(await screen.findByTestId('sheet')).toBeOnTheScreen();
    });
});

describe('SnackBar', () => {
    function FailureScreen({children}) {
        const showSnackBar = useSnackBar();
        useEffect(() => showSnackBar({tone: 'error', text: 'Not sent.'}), [showSnackBar]);
        return children;
    }

    function getSnackBarStyle() {
        return StyleSheet.flatten(screen.getByTestId('snack_bar', {includeHiddenElements: true}).props.style);
    }

    it('should appear just above a bottom bar', async () => {
        await renderWithProviders(() => <FailureScreen><BottomBar testID='bar'/></FailureScreen>);

        await fireEventAsync(screen.getByTestId('bar'), 'layout', {nativeEvent: {layout: {height: 60}}});

        expect(getSnackBarStyle().marginBottom).toBe(68);
    });

    it('should move to the top while a sheet is open', async () => {
        await renderWithProviders(() => <FailureScreen><SheetScreen/></FailureScreen>);

        expect(getSnackBarStyle().marginTop).not.toBe('auto');
    });

    it('should appear above the keyboard', async () => {
        useKeyboardState.mockImplementation((selectValue) => selectValue({isVisible: true, height: 336}));

        await renderWithProviders(FailureScreen);

        expect(getSnackBarStyle().marginBottom).toBeGreaterThan(336);
    });
});
