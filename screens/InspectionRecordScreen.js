import InspectionReport from '../components/inspection/InspectionReport.js';
import Card from '../components/ui/Card.js';
import Page from '../components/ui/Page.js';
import Txt from '../components/ui/Txt.js';
import { formatMoment } from '../libs/text/dates.js';
import { joinDetails } from '../libs/text/labels.js';

export default function InspectionRecordScreen({ route }) {
  const { inspection } = route.params;
  return (
    <Page>
      <InspectionReport inspection={inspection}>
        <Card title={joinDetails(inspection.batchLabel, inspection.standardName)}>
          <Txt variant="caption">{formatMoment(inspection.createdAt)}</Txt>
          {inspection.note !== '' && <Txt>{inspection.note}</Txt>}
        </Card>
      </InspectionReport>
    </Page>
  );
}
