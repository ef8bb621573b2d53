import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {renderAsync} from '@testing-library/react-native';

import {AppProviders} from '@init/app_providers';

import {createTestRuntime} from './runtime';

const Stack = createStackNavigator();

/**
 * Renders `Screen` as the only route, with the real store and client on a fake server.
 * The options are `params` plus those of `createTestRuntime`. `onNavigate` receives each action that leaves the screen.
 */
export async function renderWithProviders(Screen, {params, ...runtimeOptions} = {}) {
    const context = await createTestRuntime(runtimeOptions);
    const onNavigate = jest.fn();

    await renderAsync(
        <AppProviders
            runtime={context.runtime}
            services={context.services}
        >
            <NavigationContainer onUnhandledAction={({type, payload}) => onNavigate({type, ...payload})}>
                <BottomSheetModalProvider>
                    <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
                        <Stack.Screen
                            name='ScreenUnderTest'
                            component={Screen}
                            initialParams={params}
                        />
                    </Stack.Navigator>
                </BottomSheetModalProvider>
            </NavigationContainer>
        </AppProviders>,
    );
    return {...context, onNavigate};
}
