import type { ReactElement } from 'react';
import { SAMPLE_PASSWORD, sampleFamilies } from '../../agency/sampleFamilies';

function CopyButton({ text }: { text: string }): ReactElement {
  return (
    <button title="Copy" onClick={() => navigator.clipboard.writeText(text)}>
      {text}
    </button>
  );
}

export function SampleLoginSection(): ReactElement {
  return (
    <section>
      <h2>Sample logins</h2>
      {Object.values(sampleFamilies).map(({ crn, profile, summary }) => (
        <div key={crn} className="row">
          <span>
            {profile.name}
            <small>{summary}</small>
          </span>
          <CopyButton text={crn} />
        </div>
      ))}
      <div className="row">
        <span>
          Password for all
          <small>Click a value to copy it</small>
        </span>
        <CopyButton text={SAMPLE_PASSWORD} />
      </div>
    </section>
  );
}
