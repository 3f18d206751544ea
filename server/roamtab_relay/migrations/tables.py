"""The metadata of all tables. Importing a domain's models registers them."""

import roamtab_relay.accounts.models
import roamtab_relay.auth.models
import roamtab_relay.computers.models
import roamtab_relay.push.models
import roamtab_relay.saved_directories.models  # noqa: F401
from roamtab_relay.database import Base

metadata = Base.metadata
