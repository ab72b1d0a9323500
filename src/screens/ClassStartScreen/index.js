import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { images } from '../../assets';
import { Button } from '../../components/Button';
import { StepLayout } from '../../components/classAccounts/StepLayout';
import { StepPicture } from '../../components/classAccounts/StepPicture';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { PrivacyNoticeLink } from '../../components/settings/PrivacyNoticeLink';
import { useDeviceAccounts } from '../../hooks/useDeviceAccounts';
import { deviceAccountRemoved } from '../../state/deviceAccountsSlice';
import { colors } from '../../theme';
import { strings } from '../../translations';
import { AccountGrid } from './components/AccountGrid';
import { AnswerCard } from './components/AnswerCard';

const text = strings.classAccounts.start;

/** "Been here before?", with the class accounts that have used this device. */
export function ClassStartScreen({ navigation }) {
  const dispatch = useDispatch();
  const accounts = useDeviceAccounts();
  const [isEditing, setIsEditing] = useState(false);
  const [accountToRemove, setAccountToRemove] = useState(null);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const openSignIn = account => navigation.navigate('ClassSignIn', { account });
  const openJoin = () => navigation.navigate('JoinClass');

  function requestRemoval(account) {
    setAccountToRemove(account);
    setIsConfirmingRemoval(true);
  }

  if (accounts.length === 0) {
    return (
      <StepLayout title={text.title} onBack={navigation.goBack}>
        <StepPicture source={images.classmates} minHeight={140} />
        <AnswerCard isReturning onPress={() => openSignIn()} />
        <AnswerCard onPress={openJoin} />
        <PrivacyNoticeLink />
      </StepLayout>
    );
  }
  return (
    <StepLayout
      title={text.title}
      onBack={navigation.goBack}
      headerAccessory={
        <IconButton
          isPlain
          icon={isEditing ? 'check-bold' : 'pencil'}
          label={isEditing ? text.finishEditing : text.edit}
          color={colors.textInverse}
          onPress={() => setIsEditing(!isEditing)}
        />
      }
      prompt={isEditing ? text.editPrompt : text.tapHero}
      footer={
        <Button
          icon="star-four-points"
          label={text.newMaker}
          onPress={openJoin}
        />
      }
    >
      {accounts.length === 1 && <StepPicture source={images.classmates} />}
      <AccountGrid
        accounts={accounts}
        isEditing={isEditing}
        onSelect={isEditing ? requestRemoval : openSignIn}
        onSelectUnlisted={() => openSignIn()}
      />
      <PrivacyNoticeLink />
      <ConfirmSheet
        isVisible={isConfirmingRemoval}
        text={text.confirmRemove(accountToRemove?.displayName)}
        confirmIcon="account-remove"
        onConfirm={() => dispatch(deviceAccountRemoved(accountToRemove.id))}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </StepLayout>
  );
}
