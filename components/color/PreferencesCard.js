import Card from '../ui/Card.js';
import PreferencePickers from './PreferencePickers.js';

export default function PreferencesCard({ title, lock, children }) {
  return (
    <Card title={title}>
      <PreferencePickers lock={lock} />
      {children}
    </Card>
  );
}
