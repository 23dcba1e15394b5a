import axios from 'axios';
import { useEffect, useState, type ReactElement } from 'react';
import { FAULT_MODES } from '../../agency/family';
import { sampleFamilies } from '../../agency/sampleFamilies';

function FaultSelect({ crn, label }: { crn: string; label: string }): ReactElement {
  const url = `/control/families/${crn}/fault`;
  const [mode, setMode] = useState('none');
  useEffect(() => {
    void axios.get(url).then(({ data }) => setMode(data.mode));
  }, [url]);
  return (
    <label className="row">
      {label}
      <select
        value={mode}
        onChange={({ target }) => {
          setMode(target.value);
          void axios.put(url, { mode: target.value });
        }}
      >
        {FAULT_MODES.map((faultMode) => (
          <option key={faultMode}>{faultMode}</option>
        ))}
      </select>
    </label>
  );
}

export function GatewayFaultSection(): ReactElement {
  return (
    <section>
      <h2>Gateway faults</h2>
      {Object.values(sampleFamilies).map(({ crn, profile }) => (
        <FaultSelect key={crn} crn={crn} label={profile.preferredName} />
      ))}
    </section>
  );
}
