import {TextInput} from 'react-native';

// BottomSheetTextInput calls this function on blur, and react-native-web has only its predecessor.
Object.assign(TextInput.State, {currentlyFocusedInput: () => TextInput.State.currentlyFocusedField()});
