import { StackActions, useNavigation } from '@react-navigation/native';
import type { Routes } from '../../navigation/routes';

/** Opens a form over the current one, which `useGo` would replace. */
export function useOpenForm() {
  const navigation = useNavigation();
  return (params: Routes['RecordForm']) =>
    navigation.dispatch(StackActions.push('RecordForm', params));
}
