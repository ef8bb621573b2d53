// react-native-web ignores `thumbColor` on a switch that is on, and paints the thumb teal.
const style = document.head.appendChild(document.createElement('style'));
style.textContent = 'div:has(+ input[role="switch"]) { background-color: white !important }';
