import { format } from 'date-fns';
import { useEffect, useState } from 'react';
import { formatTimer } from '../../../src/domain/text/format';
import type { NotificationAction } from '../../../src/types';
import { type PostedMessage, usePhone } from '../phoneState';
import { Icon } from './Icon';

const KINDS = {
  alert: { icon: 'triangle-exclamation', action: 'openIncidents' },
  notice: { icon: 'circle-info', action: 'openMeter' },
} as const;

/** Ticks by itself, like Android's chronometer. */
function Elapsed({ sinceMs }: { sinceMs: number }) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 250);
    return () => clearInterval(timer);
  }, []);
  return <small role="timer">{formatTimer(Math.max(0, nowMs - sinceMs))}</small>;
}

export function Notifications({ onAction }: { onAction(action: NotificationAction): void }) {
  const { ongoing, messages, refused } = usePhone();

  function open(message: PostedMessage) {
    usePhone.setState({ messages: messages.filter(other => other !== message) });
    onAction(KINDS[message.kind].action);
  }

  if (refused.includes('notifications')) {
    return <small className="empty">Notifications are refused, so alerts show in the app.</small>;
  }
  if (!ongoing && messages.length === 0) {
    return <small className="empty">Nothing yet. Start monitoring to see one.</small>;
  }
  return (
    <>
      {ongoing && (
        <div className="ongoing" data-testid="ongoing-notification">
          <button className="tile" onClick={() => onAction('openMeter')}>
            <Icon name="ear-listen" />
            <span className="grow">
              <strong>{ongoing.title}</strong>
              <small>{ongoing.body}</small>
            </span>
            {ongoing.startedAtMs !== null && <Elapsed sinceMs={ongoing.startedAtMs} />}
          </button>
          <button className="pill" onClick={() => onAction('stop')}>
            Stop & save
          </button>
        </div>
      )}
      {messages.map(message => (
        <button
          key={message.id}
          className={`tile ${message.kind}`}
          data-testid={`${message.kind}-notification`}
          onClick={() => open(message)}
        >
          <Icon name={KINDS[message.kind].icon} />
          <span className="grow">
            <strong>{message.title}</strong>
            <small>{message.body}</small>
          </span>
          <small>{format(message.postedAtMs, 'HH:mm')}</small>
        </button>
      ))}
    </>
  );
}
