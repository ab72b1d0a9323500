import { useNavigation } from '@react-navigation/native';
import { images } from '../../assets';
import { Button } from '../Button';
import { STATE_RESERVED_HEIGHT } from '../gallery/LoadFailureState';
import { MessageState } from '../MessageState';
import { colors } from '../../theme';
import { strings } from '../../translations';

const text = strings.classroom;

/** The Class tab of a user with no active class. */
export function NoClassState({ user, onJoin }) {
  const navigation = useNavigation();
  const [pendingClass] = user.classes;
  const stateProps = {
    reservedHeight: STATE_RESERVED_HEIGHT,
    image: images.classmates,
    tint: colors.tints.yellow,
  };

  if (user.role === 'teacher') {
    const { title, message, action } = text.emptyTab.noTaughtClass;
    return (
      <MessageState {...stateProps} title={title} message={message}>
        <Button
          icon="school"
          label={action}
          onPress={() => navigation.navigate('Classes')}
        />
      </MessageState>
    );
  }
  return pendingClass ? (
    <MessageState {...stateProps} {...text.emptyTab.pending(pendingClass.name)}>
      <Button
        variant="secondary"
        label={text.join.otherCode}
        onPress={onJoin}
      />
    </MessageState>
  ) : (
    <MessageState {...stateProps} {...text.emptyTab.none}>
      <Button icon="school" label={text.join.open} onPress={onJoin} />
    </MessageState>
  );
}
