import {TextInput} from 'react-native';

// BottomSheetTextInput calls this function on blur, and react-native-web has only its predecessor.
Object.assign(TextInput.State, {currentlyFocusedInput: () => TextInput.State.currentlyFocusedField()});

// A phone sizes a multiline input to its text. A textarea has two rows, whatever it holds.
document.head.appendChild(document.createElement('style')).textContent = 'textarea { field-sizing: content }';
