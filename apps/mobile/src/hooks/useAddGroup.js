import { useNavigation } from '@react-navigation/native';
import { GROUP_NAME_LENGTH } from '@redstake/content';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { parseGroupName, parseJoinCode } from '../domain/formInput';
import { useCreateGroupMutation, useJoinGroupMutation } from '../store/api/groupsApi';
import { useDialogs } from './useDialogs';
import { useDisplayName } from './useDisplayName';
import { useOnlineAction } from './useOnlineAction';

/** Returns the flows that create and join a group. Each ends on that group's screen. */
export function useAddGroup() {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { random } = useServices();
  const { promptForText } = useDialogs();
  const { requireDisplayName } = useDisplayName();
  const [createGroup] = useCreateGroupMutation();
  const [joinGroup] = useJoinGroupMutation();

  async function promptForGroup(prompt) {
    if (!(await requireDisplayName())) return;
    const group = await promptForText(prompt);
    if (group) navigation.navigate('GroupDetail', { groupId: group.id });
  }

  const [startCreating, isCreating] = useOnlineAction(() => {
    // One id for every submission of this form, so that a retry cannot create a second group.
    const id = random.createUuid();
    return promptForGroup({
      title: t('create.title'),
      label: t('create.nameLabel'),
      submitLabel: t('create.submit'),
      errorValues: GROUP_NAME_LENGTH,
      onSubmit: (text) => createGroup({ id, name: parseGroupName(text) }).unwrap(),
    });
  });

  const [startJoining, isJoining] = useOnlineAction(() =>
    promptForGroup({
      title: t('join.title'),
      message: t('join.message'),
      label: t('joinCode'),
      submitLabel: t('join.submit'),
      autoCapitalize: 'characters',
      onSubmit: (text) => joinGroup({ code: parseJoinCode(text) }).unwrap(),
    }),
  );

  return { startCreating, isCreating, startJoining, isJoining };
}
