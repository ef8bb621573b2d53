import {useNavigation} from '@react-navigation/native';

import type {StackNavigationProp} from '@react-navigation/stack';
import type {RootStackParamList} from '@typings/navigation';

export const useAppNavigation = useNavigation<StackNavigationProp<RootStackParamList>>;
