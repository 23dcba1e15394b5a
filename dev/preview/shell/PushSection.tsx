import { addDays } from '@bluewren/contract/dates';
import type { Message } from '@bluewren/contract/messages';
import axios from 'axios';
import { useState, type ReactElement } from 'react';
import { getAgencyDate } from '../../agency/family';
import { sampleFamilies } from '../../agency/sampleFamilies';
import { testLinksByLabel } from '../../push/localPushChannel';
import {
  backgroundFetchCommand,
  notificationPromptPendingSetting,
  testPushCommand,
} from '../controls/pushControls';
import { SettingCheckbox } from './SettingControls';

const agencyMessagesByLabel: Record<string, Partial<Message>> = {
  'Send a reminder': {
    title: 'Confirm your address',
    body: 'Mail that we sent you was returned. Check that we have your current address.',
    link: 'my-details',
    dueDate: addDays(getAgencyDate(), 3),
  },
  'Send a notice': {
    title: 'Our phone lines are busy this week',
    body: 'You may wait longer than usual if you call. You can do most things in this app.',
  },
};

export function PushSection(): ReactElement {
  const [crn, setCrn] = useState(sampleFamilies.typical.crn);

  async function sendAgencyMessage(message: Partial<Message>): Promise<void> {
    await axios.post(`/control/families/${crn}/messages`, message);
    backgroundFetchCommand.send();
  }

  return (
    <section>
      <h2>Push messages</h2>
      <span>
        Test push linking to
        <small>Sign in first. Lock or restart the app before you tap it to see PIN login.</small>
      </span>
      <div className="buttons">
        {Object.entries(testLinksByLabel).map(([label, link]) => (
          <button key={link} onClick={() => testPushCommand.send(link)}>
            {label}
          </button>
        ))}
      </div>
      <label className="row">
        Message from the agency to
        <select value={crn} onChange={({ target }) => setCrn(target.value)}>
          {Object.values(sampleFamilies).map((family) => (
            <option key={family.crn} value={family.crn}>
              {family.profile.preferredName}
            </option>
          ))}
        </select>
      </label>
      <div className="buttons">
        {Object.entries(agencyMessagesByLabel).map(([label, message]) => (
          <button key={label} onClick={() => sendAgencyMessage(message)}>
            {label}
          </button>
        ))}
      </div>
      <SettingCheckbox
        label="Permission not yet requested"
        setting={notificationPromptPendingSetting}
      />
    </section>
  );
}
