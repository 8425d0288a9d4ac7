import { useState } from 'react';

/**
 * Maps ids to everyone that the task form may have to name: the people of each version of `taskPeople` seen so far,
 * and those passed to `addPeople`. A live update can drop someone from the task who is still in the form.
 */
export function useKnownPeople(taskPeople) {
    const [people, setPeople] = useState({ ...taskPeople });
    const [previousTaskPeople, setPreviousTaskPeople] = useState(taskPeople);

    if (taskPeople !== previousTaskPeople) {
        setPreviousTaskPeople(taskPeople);
        setPeople({ ...people, ...taskPeople });
    }

    function addPeople(newPeople) {
        const entries = newPeople.map((person) => [person.id, person]);
        setPeople((knownPeople) => ({ ...knownPeople, ...Object.fromEntries(entries) }));
    }

    return { people, addPeople };
}
