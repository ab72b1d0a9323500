import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { putAssignment } from '../../api/assignments';
import { strings } from '../../translations';
import { Button } from '../Button';
import { DueDateSheet } from './DueDateSheet';
import { returnToClass } from './returnToClass';
import { useAssignmentLookup, useClassMutation } from './useAssignments';

const text = strings.assignments.library;

/** Assigns `template` to the class, or opens its assignment if it has one. */
export function AssignButton({ classId, template, label = text.assign }) {
  const navigation = useNavigation();
  const assignment = useAssignmentLookup(classId)(template.id);
  // A retry from the same sheet repeats its id.
  const [assignmentId, setAssignmentId] = useState(null);
  const mutation = useClassMutation(classId, (client, dueDate) =>
    putAssignment(client, classId, assignmentId, {
      templateId: template.id,
      dueDate,
    }),
  );

  return (
    <>
      {assignment ? (
        <Button
          variant="secondary"
          icon="clipboard-check"
          label={text.seeProgress}
          onPress={() =>
            navigation.navigate(
              'Assignment',
              {
                classId,
                assignmentId: assignment.id,
              },
              { pop: true },
            )
          }
        />
      ) : (
        <Button
          icon="clipboard-plus"
          label={label}
          onPress={() => setAssignmentId(createUuid())}
        />
      )}
      <DueDateSheet
        isVisible={assignmentId !== null}
        mutation={mutation}
        onClose={() => setAssignmentId(null)}
        onSaved={() => returnToClass(navigation, classId, template.title)}
      />
    </>
  );
}
