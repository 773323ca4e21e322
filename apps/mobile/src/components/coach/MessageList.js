import PropTypes from 'prop-types';
import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../design-system/tokens';
import { useScrollProps } from '../../hooks/useScrollProps';
import { messagePropType } from '../propTypes';
import QuestionBubble from './QuestionBubble';
import ReplyBubble from './ReplyBubble';

function renderMessage({ item: message }) {
  return message.role === 'user' ? (
    <QuestionBubble message={message} />
  ) : (
    <ReplyBubble message={message} />
  );
}

/** The chat history. The list is inverted, so that it opens on the latest message. */
export default function MessageList({ messages }) {
  const listRef = useRef(null);
  const { contentContainerStyle, ...scrollProps } = useScrollProps({ gap: spacing.md });
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const newestId = newestFirst[0].id;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [newestId]);

  return (
    <FlatList
      {...scrollProps}
      ref={listRef}
      inverted
      data={newestFirst}
      renderItem={renderMessage}
      initialNumToRender={6}
      windowSize={7}
      contentContainerStyle={[contentContainerStyle, styles.content]}
    />
  );
}

MessageList.propTypes = { messages: PropTypes.arrayOf(messagePropType).isRequired };

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'flex-end' } });
