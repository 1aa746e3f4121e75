import { Content, Page } from '../../components/layout';
import { EmptyState, NoticeCard } from '../../components/ui';

export const LaunchFailure = ({ error }: { error: Error }) => (
  <Page>
    <Content>
      <EmptyState
        icon="database"
        title="Your records could not be opened"
        help="Nothing has been deleted. Check that the phone has free space, then close Earwitness and open it again. Uninstalling would erase your records."
      />
      <NoticeCard edge="over" title="What went wrong" body={error.message} />
    </Content>
  </Page>
);
