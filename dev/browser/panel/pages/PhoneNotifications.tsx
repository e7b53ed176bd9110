import type {
  LocalNotification,
  Tapped,
} from '../../../../src/device/local-notifications';
import { changeWorld, useWorld } from '../../world';
import { useAgencyState } from '../agency-state';
import { Action } from '../parts/Action';
import { Group } from '../parts/Group';
import { Row } from '../parts/Row';

export function PhoneNotifications(): React.JSX.Element {
  const { news, reminders } = useWorld();
  const { format } = useAgencyState();

  function row(
    { id, shiftId, slot, title, body }: LocalNotification & Tapped,
    when: string,
  ): React.JSX.Element {
    return (
      <Row key={id} title={title} facts={[body, when]}>
        <Action
          label="Tap"
          run={() =>
            changeWorld({
              lifecycle: 'foreground',
              tapped: { id, shiftId, slot },
              news: news.filter(other => other.id !== id),
            })
          }
        />
      </Row>
    );
  }

  return (
    <>
      <Group
        title="News"
        empty="A booking, change, offer or message shows here if it comes while the app is off the screen."
      >
        {news.map(each => row(each, format.time(each.at)))}
      </Group>
      <Group
        title="Reminders"
        empty="None are set. They follow booked shifts, once notifications are granted."
      >
        {reminders.map(each =>
          row(each, `Due ${format.date(each.at)}, ${format.time(each.at)}`),
        )}
      </Group>
    </>
  );
}
