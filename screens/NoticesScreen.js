import Card from '../components/Card.js';
import Page from '../components/Page.js';
import Txt from '../components/Txt.js';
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
