import { useState } from 'react';
import { TitledPage } from '../../components/assignments/TitledPage';
import { DeletionProgress } from '../../components/privacy/DeletionProgress';
import { useDeleteAccount } from '../../hooks/useAccountDeletion';
import { useRefreshClass } from '../../hooks/useClassActions';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { strings } from '../../translations';
import { ConsequencesStep } from './components/ConsequencesStep';
import { PasswordStep } from './components/PasswordStep';
import { PicturesStep } from './components/PicturesStep';

const text = strings.privacy.deletion;

/** Deletes the signed-in user's account, or that of `route.params.student` for their teacher. */
export function DeleteAccountScreen({ navigation, route }) {
  const student = route.params?.student;
  const user = useCurrentUser();
  const deleteAccount = useDeleteAccount(student);
  const refreshClass = useRefreshClass(student?.classId);
  const [step, setStep] = useState('consequences');
  const title = text.title(student?.name);

  /** The user's own deletion ends the session, and `AccountDeletedScreen` takes over. */
  async function confirmDeletion(credentials) {
    try {
      await deleteAccount(credentials);
    } catch (error) {
      throw error.isNetworkFailure
        ? Object.assign(error, { userMessage: text.networkFailure })
        : error;
    }
    if (student) {
      refreshClass();
      setStep('progress');
    }
  }

  if (!user) {
    return null;
  }
  if (step === 'consequences') {
    return (
      <ConsequencesStep
        title={title}
        studentName={student?.name}
        hasClasses={!student && user.role === 'teacher'}
        onBack={navigation.goBack}
        onDownload={() => navigation.navigate('DataDownload', { student })}
        onContinue={() => setStep('credentials')}
      />
    );
  }
  if (step === 'progress') {
    return (
      <TitledPage title={title}>
        <DeletionProgress
          userId={student.id}
          studentName={student.name}
          onClose={() =>
            navigation.popTo('Class', { classId: student.classId })
          }
        />
      </TitledPage>
    );
  }
  const CredentialsStep =
    user.accountType === 'class' ? PicturesStep : PasswordStep;
  return (
    <CredentialsStep
      title={title}
      hint={text.confirmHint(student?.name)}
      onBack={() => setStep('consequences')}
      onConfirm={confirmDeletion}
    />
  );
}
