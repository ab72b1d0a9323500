import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ScreenHeader } from '../ScreenHeader';

/** A screen's header, with `actions` at its end, above `children`. */
export function TitledPage({ title, actions, testID, children }) {
  const navigation = useNavigation();
  return (
    <View testID={testID} style={styles.screen}>
      <ScreenHeader title={title} onBack={navigation.goBack}>
        {actions}
      </ScreenHeader>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
