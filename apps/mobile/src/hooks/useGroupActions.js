import { GROUP_NAME_LENGTH } from '@redstake/content';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { parseGroupName } from '../domain/formInput';
import {
  useDeleteGroupMutation,
  useLeaveGroupMutation,
  useRegenerateGroupCodeMutation,
  useRemoveMemberMutation,
  useRenameGroupMutation,
} from '../store/api/groupsApi';
import { selectUserId } from '../store/identitySlice';
import { useDialogs } from './useDialogs';
import { useGoBack } from './useGoBack';
import { useOnlineAction } from './useOnlineAction';
import { useReport } from './useReport';

const OWNER_ACTIONS = ['rename', 'regenerateCode', 'delete'];
const MEMBER_ACTIONS = ['report', 'leave'];
const DESTRUCTIVE_ACTIONS = ['delete', 'leave', 'remove'];

/** Returns the functions that open the menu of `group`, and the menu of one of its members. */
export function useGroupActions(group) {
  const { t } = useTranslation('groups');
  const goBack = useGoBack();
  const sendReport = useReport();
  const { chooseAction, confirmAction, promptForText } = useDialogs();
  const isOwner = useSelector(selectUserId) === group.ownerId;
  const groupId = group.id;
  const [renameGroup] = useRenameGroupMutation();
  const [regenerateGroupCode] = useRegenerateGroupCodeMutation();
  const [deleteGroup] = useDeleteGroupMutation();
  const [leaveGroup] = useLeaveGroupMutation();
  const [removeMember] = useRemoveMemberMutation();

  const getButtonProps = (action) => ({
    label: t(`actions.${action}.label`),
    variant: DESTRUCTIVE_ACTIONS.includes(action) ? 'destructive' : 'secondary',
  });

  const chooseFromMenu = (title, actions) =>
    chooseAction({
      title,
      actions: actions.map((action) => ({ value: action, ...getButtonProps(action) })),
    });

  const confirmChoice = (action, name) =>
    confirmAction({
      title: t(`actions.${action}.title`, { name }),
      message: t(`actions.${action}.message`),
      ...getButtonProps(action),
    });

  const promptForGroupName = () =>
    promptForText({
      title: t('actions.rename.label'),
      label: t('create.nameLabel'),
      submitLabel: t('common:actions.save'),
      defaultValue: group.name,
      errorValues: GROUP_NAME_LENGTH,
      onSubmit: (text) => renameGroup({ groupId, name: parseGroupName(text) }).unwrap(),
    });

  const [openGroupMenu] = useOnlineAction(async () => {
    const action = await chooseFromMenu(group.name, isOwner ? OWNER_ACTIONS : MEMBER_ACTIONS);
    if (action === 'rename') {
      await promptForGroupName();
    } else if (action === 'report') {
      await sendReport({ kind: 'groupName', groupId });
    } else if (action && (await confirmChoice(action, group.name))) {
      const mutationsByAction = {
        regenerateCode: regenerateGroupCode,
        delete: deleteGroup,
        leave: leaveGroup,
      };
      await mutationsByAction[action]({ groupId }).unwrap();
      if (action !== 'regenerateCode') goBack();
    }
  });

  const [openMemberMenu] = useOnlineAction(async ({ userId, displayName }) => {
    const action = await chooseFromMenu(displayName, isOwner ? ['report', 'remove'] : ['report']);
    if (action === 'report') {
      await sendReport({ kind: 'displayName', userId });
    } else if (action === 'remove' && (await confirmChoice(action, displayName))) {
      await removeMember({ groupId, userId }).unwrap();
    }
  });

  return { openGroupMenu, openMemberMenu };
}
