import type {ReactElement} from 'react';
import {createDatabase} from '../../../src/database/database';
import type {Runtime} from '../../../src/runtime';
import {writeGeneratedHistory} from '../../simulation/generatedHistory';

interface HistorySectionProps {
  runtime: Runtime;
}

const HistorySection = ({
  runtime: {services, store},
}: HistorySectionProps): ReactElement => {
  const handleGenerate = async (weekCount: number) => {
    await writeGeneratedHistory(createDatabase(services.sqlDriver), {
      weekCount,
      nowMs: services.clock.getWallMs(),
      utcOffsetMinutes: services.clock.getUtcOffsetMinutes(),
      unit: store.getState().profile.unit,
    });
    // The app's own connection holds a separate in-memory copy of the database.
    location.reload();
  };

  return (
    <section>
      <h2>Generated history</h2>
      <div className="panel-buttons">
        <button onClick={() => handleGenerate(12)}>Add 12 weeks</button>
        <button onClick={() => handleGenerate(522)}>Add ten years</button>
      </div>
    </section>
  );
};

export default HistorySection;
