import { Content } from '../../components/layout';
import { Card, Point, Points } from '../../components/ui';
import { StackPage } from '../pages/StackPage';
import { NIGHT_TIPS } from './nightTips';

export const NightTipsScreen = () => (
  <StackPage title="Setting up for the night">
    <Content>
      <Card title="Before you sleep">
        <Points points={NIGHT_TIPS} />
      </Card>
      <Card title="In the morning">
        <Point
          icon="tag"
          title="Review while you remember"
          text="Stop & save, then name each kind of sound, or ignore it if it is your own."
        />
        <Point
          icon="calendar-check"
          title="Keep going for two weeks"
          text="Landlords and authorities look for a pattern. Free each night’s spare audio after its review."
        />
      </Card>
    </Content>
  </StackPage>
);
