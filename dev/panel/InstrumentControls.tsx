import { Fragment, useState } from "react";

import { Key, Line, NumberBox } from "./controls";
import { TEST_LOCK_CODE } from "../simulator/blueprints";
import type { SimulatedInstrument } from "../simulator/instrument";
import { FAULTS } from "../simulator/memory";

const WIRE_UNITS: Record<string, string> = {
  pressure: "bar",
  temperature: "°C",
  vacuum: "microns",
  humidity: "%",
};

export function InstrumentControls({ instruments }: { instruments: SimulatedInstrument[] }) {
  const [chosen, setChosen] = useState(instruments[0]);
  if (!chosen) return null;
  const { blueprint, memory } = chosen;

  return (
    <>
      <Line label="Instrument">
        {instruments.map((one) => (
          <Key
            key={one.bleId}
            label={`${one.blueprint.model} ${one.blueprint.serial}`}
            isOn={one === chosen}
            onPress={() => setChosen(one)}
          />
        ))}
      </Line>
      <Fragment key={chosen.bleId}>
        {blueprint.channels.map(({ label, quantity }, index) => {
          const { heldValue = null, isFaulty = false } = memory.sensors[index] ?? {};
          return (
            <Line key={label} label={`${label}, ${WIRE_UNITS[quantity]}`}>
              <NumberBox
                label={`${label} value`}
                value={heldValue}
                onChange={(value) => chosen.hold(index, value)}
              />
              <Key
                label="sensor fault"
                isOn={isFaulty}
                onPress={() => chosen.setSensorFault(index, !isFaulty)}
              />
            </Line>
          );
        })}
        <Line label="Battery, %">
          <NumberBox
            label="Battery"
            value={memory.batteryPercent}
            onChange={(percent) => chosen.setBattery(percent ?? blueprint.batteryPercent)}
          />
          <Key
            label={`locked (code ${TEST_LOCK_CODE})`}
            isOn={memory.isLocked}
            onPress={() => chosen.setLocked(!memory.isLocked)}
          />
        </Line>
        <Line label="Faults">
          <Key label="drop once" onPress={chosen.dropLink} />
          <Key
            label="away"
            isOn={!chosen.isInRange()}
            onPress={() => chosen.setInRange(!chosen.isInRange())}
          />
          {FAULTS.map((fault) => (
            <Key
              key={fault}
              label={fault}
              isOn={memory.faults.has(fault)}
              onPress={() => chosen.setFault(fault, !memory.faults.has(fault))}
            />
          ))}
        </Line>
      </Fragment>
    </>
  );
}
