import { capitalize, xor } from 'es-toolkit';
import { useState } from 'react';
import { permissionNames } from '../../../app/src/device/permissions';
import { readConditions, writeConditions, type Conditions } from '../device/conditions';
import { connections } from '../device/createSimulatedNetwork';

export function ConditionControls({ phoneId }: { phoneId: string }) {
  const [conditions, setConditions] = useState(() => readConditions(phoneId));

  function updateConditions(changes: Partial<Conditions>): void {
    const updatedConditions = { ...conditions, ...changes };
    writeConditions(phoneId, updatedConditions);
    setConditions(updatedConditions);
  }

  return (
    <div className="conditions">
      <fieldset>
        <legend>Connection</legend>
        {connections.map((connection) => (
          <label key={connection}>
            <input
              type="radio"
              name={`connection-${phoneId}`}
              checked={conditions.connection === connection}
              onChange={() => updateConditions({ connection })}
            />
            {capitalize(connection)}
          </label>
        ))}
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        {permissionNames.map((name) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={!conditions.deniedPermissions.includes(name)}
              onChange={() =>
                updateConditions({ deniedPermissions: xor(conditions.deniedPermissions, [name]) })
              }
            />
            {capitalize(name)}
          </label>
        ))}
      </fieldset>
    </div>
  );
}
