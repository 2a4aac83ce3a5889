import Card from '../components/ui/Card.js';
import Page from '../components/ui/Page.js';
import Txt from '../components/ui/Txt.js';
import notices from '../constants/libraries/notices.json';

export default function NoticesScreen() {
  return (
    <Page>
      {notices.map(({ title, summary, text }) => (
        <Card key={title} title={title}>
          <Txt>{summary}</Txt>
          <Txt variant="caption">{text}</Txt>
        </Card>
      ))}
    </Page>
  );
}
